#!/usr/bin/env bash
# Compiles the overlay's pure Kotlin package and runs its JUnit 4 tests, without Gradle or the Android SDK.
# Requires kotlinc and java on PATH. JUNIT_CLASSPATH overrides the jars of Debian's junit4 package.
set -euo pipefail

cd "$(dirname "$0")/.."

package_name=com.lanecall.overlay.core
source_directory=android/app/src/main/java/com/lanecall/overlay/core
test_directory=android/app/src/test/java/com/lanecall/overlay/core
junit_classpath=${JUNIT_CLASSPATH:-/usr/share/java/junit4.jar:/usr/share/java/hamcrest-core.jar}

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT
test_jar=$output_directory/tests.jar

test_classes=()
for test_file in "$test_directory"/*Test.kt; do
    test_classes+=("$package_name.$(basename "$test_file" .kt)")
done

kotlinc -Werror -classpath "$junit_classpath" -include-runtime -d "$test_jar" "$source_directory" "$test_directory"
java -classpath "$test_jar:$junit_classpath" org.junit.runner.JUnitCore "${test_classes[@]}"

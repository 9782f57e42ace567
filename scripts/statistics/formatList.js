/** Returns `title` above its indented `lines`. */
export function formatList(title, lines) {
    return [`${title}:`, ...lines.map((line) => `  ${line}`)].join('\n');
}

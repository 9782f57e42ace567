<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="lanecall_accent">#FFC940</color>
    <color name="lanecall_background">#0A0E1A</color>
</resources>

<?xml version="1.0" encoding="utf-8"?>
<!-- These repeat src/theme/tokens.js. -->
<resources>
    <color name="brand">#4F46E5</color>
    <color name="accent">#4F46E5</color>
    <color name="surface">#FFFFFF</color>
</resources>

<?xml version="1.0" encoding="utf-8"?>
<!-- The colours are those of src/components/theme/tokens.ts. -->
<resources>
    <bool name="is_light_theme">true</bool>
    <color name="background">#F7F4EF</color>
    <color name="accent">#1F5447</color>
</resources>

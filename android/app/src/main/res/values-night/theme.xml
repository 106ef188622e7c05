<?xml version="1.0" encoding="utf-8"?>
<!-- The colours are those of src/components/theme/tokens.ts. -->
<resources>
    <bool name="is_light_theme">false</bool>
    <color name="background">#151412</color>
    <color name="accent">#8FCDB8</color>
</resources>

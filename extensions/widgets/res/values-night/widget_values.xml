<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="widget_page">#0A0A0A</color>
    <color name="widget_text">#E0E0E0</color>
</resources>

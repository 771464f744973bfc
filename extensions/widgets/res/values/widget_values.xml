<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_todo_name">To-do</string>
    <string name="widget_todo_description">Opens your to-do list.</string>
    <string name="widget_favorites_name">Favorites</string>
    <string name="widget_favorites_description">Your three newest favorites.</string>
    <string name="widget_placeholder">Open Foldaway to begin</string>
    <!-- Used by the placeholder. After the first launch, colors come from the theme. -->
    <color name="widget_page">#FAFAFA</color>
    <color name="widget_text">#212121</color>
</resources>

<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="shortcut_new_note">New note</string>
    <string name="shortcut_new_todo">New to-do</string>
</resources>

<?xml version="1.0" encoding="utf-8"?>
<!-- These are looked up by name at run time, so the resource shrinker must keep them. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@layout/widget_*,@drawable/widget_*,@id/widget_*" />

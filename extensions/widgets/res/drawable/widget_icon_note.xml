<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#00000000"
        android:pathData="M6,4h12a1,1 0 0 1 1,1v14a1,1 0 0 1 -1,1h-12a1,1 0 0 1 -1,-1v-14a1,1 0 0 1 1,-1zM9,8h6M9,12h6M9,16h3"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>

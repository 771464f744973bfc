<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="#0A0A0A" android:pathData="M2,24a22,22 0 1 0 44,0a22,22 0 1 0 -44,0z" />
    <group android:translateX="12" android:translateY="12">
        <path
            android:pathData="M6,4h12a1,1 0 0 1 1,1v14a1,1 0 0 1 -1,1h-12a1,1 0 0 1 -1,-1v-14a1,1 0 0 1 1,-1zM9,8h6M9,12h6M9,16h3"
            android:strokeColor="#5AAEFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>

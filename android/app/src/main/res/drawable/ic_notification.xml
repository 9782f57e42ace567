<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
    <group android:translateX="-24" android:translateY="-24">
        <path android:fillColor="#FFFFFF" android:pathData="M39,33H51L43.5,63H72L69,75H28.5Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M55.5,33H65.5L59.1,58.5H49.1Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M70,33H79.5L73.1,58.5H63.6Z" />
    </group>
</vector>

<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#FFC940" android:pathData="M39,33H51L43.5,63H72L69,75H28.5Z" />
    <path android:fillColor="#4DA3FF" android:pathData="M55.5,33H65.5L59.1,58.5H49.1Z" />
    <path android:fillColor="#FF6470" android:pathData="M70,33H79.5L73.1,58.5H63.6Z" />
</vector>

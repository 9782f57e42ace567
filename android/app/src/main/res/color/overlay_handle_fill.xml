<?xml version="1.0" encoding="utf-8"?>
<selector xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:alpha="0.7" android:color="@color/lanecall_accent" android:state_pressed="true" />
    <item android:color="@color/lanecall_accent" />
</selector>

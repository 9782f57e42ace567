<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:width="6dp" android:gravity="right|fill_vertical">
        <shape android:shape="rectangle">
            <solid android:color="@color/overlay_handle_fill" />
            <corners android:bottomLeftRadius="4dp" android:topLeftRadius="4dp" />
        </shape>
    </item>
</layer-list>

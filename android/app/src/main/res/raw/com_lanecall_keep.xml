<!-- Resources that only JavaScript names. Not keep.xml, which React Native generates for the bundle's images. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@drawable/ic_notification" />

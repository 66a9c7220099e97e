<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/primary" />
    <foreground android:drawable="@mipmap/ic_launcher_foreground" />
    <!-- A themed icon takes only the shape of this layer, and paints it in one colour. -->
    <monochrome android:drawable="@mipmap/ic_launcher_foreground" />
</adaptive-icon>

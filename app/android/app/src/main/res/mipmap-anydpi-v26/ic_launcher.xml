<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/brand" />
    <foreground android:drawable="@drawable/sprout" />
    <monochrome android:drawable="@drawable/sprout" />
</adaptive-icon>

<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillAlpha="0.4"
        android:fillColor="#FFFFFF"
        android:pathData="@string/icon_shadow_path" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="@string/icon_dune_path" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="@string/icon_grains_path" />
</vector>

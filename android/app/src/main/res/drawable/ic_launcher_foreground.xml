<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillAlpha="0.7"
        android:fillColor="#B8341B"
        android:pathData="@string/icon_shadow_path" />
    <path
        android:fillColor="@color/icon_gradient"
        android:pathData="@string/icon_dune_path" />
    <path
        android:fillColor="@color/icon_gradient"
        android:pathData="@string/icon_grains_path" />
</vector>

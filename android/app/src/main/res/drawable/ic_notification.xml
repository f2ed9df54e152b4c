<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group
        android:translateX="-18"
        android:translateY="-18">
        <clip-path android:pathData="M20 54a34 34 0 1 0 68 0a34 34 0 1 0 -68 0z" />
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
    </group>
</vector>

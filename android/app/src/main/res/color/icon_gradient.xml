<gradient xmlns:android="http://schemas.android.com/apk/res/android"
    android:endColor="#FF7E85"
    android:endX="64"
    android:endY="42"
    android:startColor="#FF6F02"
    android:startX="28"
    android:startY="84"
    android:type="linear" />

<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="48" android:viewportHeight="48">
    <group android:translateX="-8" android:translateY="-8">
        <path android:pathData="M14 40.5c6-3.5 12-3.5 18 0s12 3.5 18 0A20 20 0 0 1 14 40.5Z" android:fillColor="#FFFFFF" />
        <path android:pathData="M32 12a20 20 0 1 0 0 40a20 20 0 1 0 0-40Z M32 20v11l7.5-4.5"
            android:strokeColor="#FFFFFF" android:strokeWidth="4"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>

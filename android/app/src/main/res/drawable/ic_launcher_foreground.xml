<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="128"
    android:viewportHeight="128">
    <group android:translateX="32.5" android:translateY="33">
        <group android:pivotX="32" android:pivotY="26" android:rotation="-10">
            <path android:fillColor="#F2C94C" android:pathData="M15,10h36a5,5 0,0 1,5 5v22a5,5 0,0 1,-5 5h-36a5,5 0,0 1,-5 -5v-22a5,5 0,0 1,5 -5z" />
        </group>
        <path android:fillColor="#FFFFFF" android:pathData="M11,22h38a5,5 0,0 1,5 5v23a5,5 0,0 1,-5 5h-38a5,5 0,0 1,-5 -5v-23a5,5 0,0 1,5 -5z" />
        <path android:fillColor="#1E3A8A" android:pathData="M19,30l24,8.5l-24,8.5l4,-8.5z" />
    </group>
</vector>

<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="128"
    android:viewportHeight="128">
    <group android:translateX="32.5" android:translateY="33">
        <path android:fillColor="#FFFFFF" android:pathData="M8.5,19.5l-0.08,-0.51a5,5 0,0 1,4.06 -5.79l35.45,-6.26a5,5 0,0 1,5.79 4.06l1.5,8.5z" />
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M11,22h38a5,5 0,0 1,5 5v23a5,5 0,0 1,-5 5h-38a5,5 0,0 1,-5 -5v-23a5,5 0,0 1,5 -5zM19,30l24,8.5l-24,8.5l4,-8.5z" />
    </group>
</vector>

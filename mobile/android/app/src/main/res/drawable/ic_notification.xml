<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
    <group android:translateX="-12" android:translateY="-14">
        <path android:fillColor="#FFFFFF" android:pathData="M16,22h52v10H16zM22,36h9v30h-9zM53,36h9v30h-9zM37,44a5,5 0,1 0,10 0a5,5 0,1 0,-10 0z" />
    </group>
</vector>

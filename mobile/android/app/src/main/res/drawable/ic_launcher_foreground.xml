<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="132"
    android:viewportHeight="132">
    <group android:translateX="24" android:translateY="24">
        <path android:fillColor="#2563EB" android:pathData="M16,22h52v10H16zM22,36h9v30h-9zM53,36h9v30h-9z" />
        <path android:fillColor="#1E3A8A" android:pathData="M37,44a5,5 0,1 0,10 0a5,5 0,1 0,-10 0z" />
    </group>
</vector>

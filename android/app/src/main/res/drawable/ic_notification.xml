<!-- Android draws only the alpha channel of a status bar icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFFFF"
        android:fillType="evenOdd"
        android:pathData="M3,15.5A9,9.4 0,0 1,9.5 6.47V5.9A1.4,1.4 0,0 1,10.9 4.5h2.2A1.4,1.4 0,0 1,14.5 5.9v0.57A9,9.4 0,0 1,21 15.5zM8.2,12.1l2.9,2.9 5,-5.2 -1.2,-1.2 -3.8,4 -1.7,-1.7z" />
    <path
        android:fillColor="#FFFFFFFF"
        android:pathData="M2.5,16.5h19a1.5,1.5 0,0 1,0 3h-19a1.5,1.5 0,0 1,0 -3z" />
</vector>

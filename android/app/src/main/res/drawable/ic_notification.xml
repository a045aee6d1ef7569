<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="704"
    android:viewportHeight="704">
    <group
        android:translateX="-160"
        android:translateY="-160">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M288 318H736L512 524Z" />
        <path
            android:pathData="M788 428V392a96 96 0 0 0 -96 -96H332a96 96 0 0 0 -96 96V632a96 96 0 0 0 96 96H692a96 96 0 0 0 96 -96V596"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="72" />
    </group>
</vector>

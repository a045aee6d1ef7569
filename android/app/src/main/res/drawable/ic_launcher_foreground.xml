<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1024"
    android:viewportHeight="1024">
    <group
        android:pivotX="512"
        android:pivotY="512"
        android:scaleX="0.7"
        android:scaleY="0.7">
        <path
            android:fillColor="#A9C8FD"
            android:pathData="M288 318H736L512 524Z"
            android:strokeColor="#A9C8FD"
            android:strokeLineJoin="round"
            android:strokeWidth="56" />
        <path
            android:pathData="M788 428V392a96 96 0 0 0 -96 -96H332a96 96 0 0 0 -96 96V632a96 96 0 0 0 96 96H692a96 96 0 0 0 96 -96V596"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="72" />
    </group>
</vector>

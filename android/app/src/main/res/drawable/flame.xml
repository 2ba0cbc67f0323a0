<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#ffffff"
        android:fillType="evenOdd"
        android:pathData="M56,28C55,39 72,46 72,62C72,72 64,80 54,80C44,80 36,72 36,62C36,55.5 39,50.5 42.5,47C43,50 44,52 46,53.5C45,43 48,34 56,28ZM54,56.5C51.5,61 47,63.5 47,68.5C47,72.4 50.1,75.5 54,75.5C57.9,75.5 61,72.4 61,68.5C61,63.5 56.5,61 54,56.5Z" />
</vector>

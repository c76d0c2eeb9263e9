<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="56" android:viewportHeight="56">
    <group android:translateX="-26" android:translateY="-26">
        <path android:pathData="M54.6 55.5C52.6 41 61.5 31.5 76.5 32.5C78 46.5 69 56.5 54.6 55.5ZM58.2 52.2Q64.5 46.8 69.5 39.4Q61.8 44 58.2 52.2ZM53.5 64C41 65.5 31.5 57.5 32 44.5C45 43.5 54.5 51 53.5 64ZM50.2 61Q46 54.2 38.6 50.6Q43.6 57 50.2 61Z" android:fillColor="#FFF" android:fillType="evenOdd" />
        <path android:pathData="M54 75V61Q54 56.5 56 54M40 78.5Q54 71.5 68 78.5" android:strokeColor="#FFF" android:strokeWidth="3.6" android:strokeLineCap="round" />
    </group>
</vector>

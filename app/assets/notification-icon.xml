<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
  <path
      android:fillColor="#FFFFFF"
      android:fillType="evenOdd"
      android:pathData="M24,3 a17,17 0 0 1 17,17 c0,10.5 -10.5,19.5 -15.3,24.2 a2.4,2.4 0 0 1 -3.4,0 C17.5,39.5 7,30.5 7,20 A17,17 0 0 1 24,3 z M21,13 v4 h-4 a3,3 0 0 0 0,6 h4 v4 a3,3 0 0 0 6,0 v-4 h4 a3,3 0 0 0 0,-6 h-4 v-4 a3,3 0 0 0 -6,0 z" />
</vector>

// Metro turns these imports into asset ids.
declare module '*.tflite' {
  const asset: number;
  export default asset;
}

declare module '*.wav' {
  const asset: number;
  export default asset;
}

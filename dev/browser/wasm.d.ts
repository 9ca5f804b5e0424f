declare module '*.wasm' {
  /** The URL from which Metro serves the asset. */
  const url: string;
  export default url;
}

declare module '*.wasm' {
  /** The URL from which Metro serves the asset. */
  const url: string;
  export default url;
}

declare module 'sql.js/dist/sql-wasm-browser.js' {
  export { default } from 'sql.js';
}

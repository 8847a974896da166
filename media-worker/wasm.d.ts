declare module '*.wasm' {
  /** Inlined by esbuild's binary loader. */
  const bytes: Uint8Array<ArrayBuffer>;
  export default bytes;
}

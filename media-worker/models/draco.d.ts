declare module '*/draco_wasm_wrapper.js' {
  /** The script's source, imported with `type: 'text'`. */
  const text: string;
  export default text;
}

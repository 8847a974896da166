declare module '*.html' {
  /** Metro's id of the asset. */
  const moduleId: number;
  export default moduleId;
}

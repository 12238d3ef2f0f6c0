declare module '*.m4a' {
  /** The file's id in Metro's asset registry. */
  const assetId: number;
  export default assetId;
}

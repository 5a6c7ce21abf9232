declare module '*.zip' {
  const assetId: number
  export default assetId
}

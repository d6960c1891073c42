/** In workers, which esbuild bundles: where the file is served, under a name that changes with its content. */
declare module '*?url' {
    const url: string;
    export default url;
}

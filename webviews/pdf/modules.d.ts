// Vite bundles such an import as a classic worker that starts from a Blob.
declare module "*?worker&inline" {
	const InlineWorker: new () => Worker;
	export default InlineWorker;
}

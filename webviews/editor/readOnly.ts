import { Plugin } from "@tiptap/pm/state";
import { restrictionsStore } from "./pageSettings";

/** While read-only, rejects every edit, whether it comes from the keyboard or from a command. */
export function createReadOnlyPlugin(): Plugin {
	return new Plugin({
		filterTransaction: (transaction) => !(transaction.docChanged && restrictionsStore.getState().isReadOnly),
		props: { editable: () => !restrictionsStore.getState().isReadOnly },
		view: (view) => ({ destroy: restrictionsStore.subscribe(() => view.updateState(view.state)) }),
	});
}

import { useIsFocused, useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { usePlatform } from "@/platform/PlatformContext";
import { useBackButton } from "@/platform/useBackButton";
import { useKeyboardHeight } from "@/platform/useKeyboardHeight";
import { applyStorageChange } from "@/shared/data/applyStorageChange";
import type { ScreenProps } from "@/shared/navigation/routes";
import { type BarChoice, type BarSelection, useBarSelection } from "./useBarSelection";

/** Where a document keeps its bar and tab. */
export interface BarChoiceStorage {
	initialChoice: BarChoice;
	saveChoice(choice: BarChoice): void;
}

interface BarDockOptions {
	editor: { focus(): void; blur(): void };
	isEnabled: boolean;
	storage: BarChoiceStorage | undefined;
}

export interface BarDock {
	selection: BarSelection;
	isVisible: boolean;
	togglePanel(): void;
	showKeyboard(): void;
}

const NO_CHOICE: BarChoice = { vocabBarId: null, vocabTabId: null };
// With a hardware keyboard, iPadOS reports only the height of its shortcut bar.
const MAX_SHORTCUT_BAR_HEIGHT = 100;

/** While `isOpen`, selects the newest bar when none is selected, and when it has just been created or downloaded. */
function useNewestBar({ availableBars, bar, selectBar }: BarSelection, isOpen: boolean): void {
	const seenBarIds = useRef(new Set(availableBars.map(({ id }) => id)));
	const openBar = useEffectEvent(selectBar);
	const newestBarId = availableBars[0]?.id;
	const hasSelectedBar = bar !== undefined;
	useEffect(() => {
		if (!newestBarId) return;
		if (isOpen && (!hasSelectedBar || !seenBarIds.current.has(newestBarId))) openBar(newestBarId);
		seenBarIds.current.add(newestBarId);
	}, [newestBarId, hasSelectedBar, isOpen]);
}

/** Passes on the route's `vocabBarId` parameter, then clears it so that the same bar can be requested again. */
function useRequestedBar(onRequest: (barId: string) => void): void {
	const navigation = useNavigation<ScreenProps<"Document">["navigation"]>();
	const requestedBarId = useRoute<ScreenProps<"Document">["route"]>().params?.vocabBarId;
	const handleRequest = useEffectEvent(onRequest);
	useEffect(() => {
		if (!requestedBarId) return;
		handleRequest(requestedBarId);
		navigation.setParams({ vocabBarId: undefined });
	}, [requestedBarId, navigation]);
}

/** Decides when the panel has the keyboard's space. A document that remembers a bar starts with it open. */
export function useBarDock({ editor, isEnabled, storage }: BarDockOptions): BarDock {
	const { keyboard } = usePlatform();
	const isKeyboardVisible = useKeyboardHeight() > MAX_SHORTCUT_BAR_HEIGHT;
	const [choice, setChoice] = useState(storage?.initialChoice ?? NO_CHOICE);
	const [isOpen, setIsOpen] = useState(choice.vocabBarId !== null);
	const selection = useBarSelection(choice, (nextChoice) => {
		setChoice(nextChoice);
		void applyStorageChange(() => storage?.saveChoice(nextChoice));
	});
	const isVisible = isEnabled && isOpen && !isKeyboardVisible;
	useBackButton(useIsFocused() && isVisible, () => setIsOpen(false));
	useNewestBar(selection, isEnabled && isOpen);
	useRequestedBar((barId) => {
		selection.selectBar(barId);
		setIsOpen(true);
	});

	return {
		selection,
		isVisible,
		togglePanel: () => {
			setIsOpen(!isVisible);
			if (!isKeyboardVisible) return;
			editor.blur();
			keyboard.dismiss();
		},
		showKeyboard: () => {
			setIsOpen(false);
			editor.focus();
		},
	};
}

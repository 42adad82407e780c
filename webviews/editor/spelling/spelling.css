.misspelling,
.confusable {
	text-decoration-line: underline;
	text-decoration-skip-ink: none;
	text-underline-offset: 0.2em;
}

.misspelling {
	text-decoration-color: var(--misspelling-colour);
	text-decoration-style: wavy;
	text-decoration-thickness: 0.075em;
}

.confusable {
	text-decoration-color: var(--confusable-colour);
	text-decoration-style: dotted;
	text-decoration-thickness: 0.14em;
}

.selected-word {
	border-radius: 0.15em;
	background: var(--selection-colour);
}

.selected-word.misspelling {
	background: var(--misspelling-highlight);
}

.has-selected-word ~ .drawn-caret {
	display: none;
}

.column,
.card,
.field {
	display: flex;
	flex-direction: column;
}

.column {
	gap: 16px;
	max-width: 28rem;
	margin: 16px auto 0;
}

.column strong {
	color: var(--text);
	font-weight: 500;
}

.card {
	gap: 12px;
	padding: 16px;
	border-radius: 16px;
	background: var(--surface);
}

.row {
	display: flex;
	gap: 12px;
}

.field {
	gap: 8px;
}

.field label {
	font-weight: 500;
}

.field input {
	width: 100%;
	min-height: 56px;
	padding: 0 16px;
	border: 1px solid var(--text-secondary);
	border-radius: 16px;
	background: var(--surface);
}

.field .code {
	font-size: 1.5rem;
	font-weight: 600;
	letter-spacing: 0.4em;
	text-align: center;
}

.field [aria-invalid="true"] {
	border-color: var(--danger);
	outline-color: var(--danger);
}

.field-error {
	gap: 8px;
	color: var(--danger);
}

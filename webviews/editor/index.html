<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta
			http-equiv="Content-Security-Policy"
			content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src data:; font-src data:; form-action 'none'; base-uri 'none'"
		/>
		<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1" />
		<title>Penlight</title>
	</head>
	<body>
		<div id="scroller"></div>
		<script type="module" src="./main.ts"></script>
	</body>
</html>

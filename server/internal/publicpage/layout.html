<!doctype html>
<html lang="{{.Locale}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="format-detection" content="telephone=no">
  {{/* Messengers copy these tags into a link preview, so they hold no personal data. */}}
  <title>{{.Translate .TitleID}} · Gearproof</title>
  <meta name="description" content="{{.Translate .DescriptionID}}">
  <meta property="og:title" content="{{.Translate .TitleID}} · Gearproof">
  <meta property="og:description" content="{{.Translate .DescriptionID}}">
  <style>{{.Stylesheet}}</style>
</head>
<body>
  <header>
    <svg viewBox="0 0 72 72" aria-hidden="true">
      <rect width="72" height="72" rx="18" fill="#17639F"/>
      <path d="M16.5 45a19.5 20.5 0 0 1 39 0z" fill="#FFC233"/>
      <rect x="30.5" y="21" width="11" height="10" rx="3" fill="#FFC233"/>
      <rect x="12" y="46.5" width="48" height="6" rx="3" fill="#FFFFFF"/>
      <path d="M29 36.5l5 5 9.5-10" fill="none" stroke="#0E3F66" stroke-width="3.6" stroke-linecap="round" stroke-linejoin="round"/>
    </svg>
    <div><strong>Gearproof</strong>{{with .CompanyName}}<p class="secondary">{{.}}</p>{{end}}</div>
  </header>
  {{with .Notice}}
  <main id="notice">
    <div class="badge {{.Tone}}">{{template "icon" .Icon}}</div>
    <h1 tabindex="-1">{{.Title}}</h1>
    <p>{{.Message}}</p>
  </main>
  {{else}}
  {{template "content" .}}
  {{end}}
</body>
</html>
{{define "icon"}}<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
  {{if eq . "check"}}<path d="M4.5 12.5l5 5 10-11"/>
  {{else if eq . "message"}}<path d="M4 5h16v12H9l-5 4zM8 9.5h8M8 12.5h5"/>
  {{else if eq . "clock"}}<circle cx="12" cy="12" r="9"/><path d="M12 7v5l3.5 2"/>
  {{else if eq . "pencil"}}<path d="M4 20l1-5L16 4l4 4L9 19zM13.5 6.5l4 4"/>
  {{else if eq . "cancel"}}<circle cx="12" cy="12" r="9"/><path d="M6 6l12 12"/>
  {{else if eq . "search"}}<circle cx="10.5" cy="10.5" r="6.5"/><path d="M15.5 15.5L20 20"/>
  {{else}}<circle cx="12" cy="12" r="9"/><path d="M12 7.5v5.5M12 16.4v.1"/>{{end}}
</svg>{{end}}

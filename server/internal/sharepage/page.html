<!doctype html>
<html lang="{{.Text.Language}}" dir="{{.Text.Direction}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex, nofollow">
  <meta name="referrer" content="no-referrer">
  <title>{{.Text.PageTitle}} · {{.Text.AppName}}</title>
  <link rel="icon" href="../share-assets/logo.svg">
  <link rel="stylesheet" href="../share-assets/page.css">
  {{- if .Trip}}
  <script type="module" src="../share-assets/refresh.js"></script>
  <noscript><meta http-equiv="refresh" content="15"></noscript>
  {{- end}}
</head>
<body>
  <p id="offline" class="banner" role="alert" hidden>{{.Text.Offline}}</p>
  <div class="column">
    <header>
      <span class="brand"><img src="../share-assets/logo.svg" alt="" width="32" height="32">{{.Text.AppName}}</span>
      <a class="language" href="?lang={{.Text.OtherLanguage}}" lang="{{.Text.OtherLanguage}}">{{.Text.OtherLanguageName}}</a>
    </header>
    <main>{{if .Trip}}{{template "trip" .}}{{else}}{{template "invalid" .}}{{end}}</main>
  </div>
</body>
</html>

{{- define "trip"}}
{{template "map" .}}
{{- $text := .Text}}
<div class="sheet">
  {{- with .Trip}}
  <div class="row">
    <div class="grow">
      <h1>{{.Title}}</h1>
      <p class="secondary">{{.Subtitle}}</p>
    </div>
    {{with .EtaMinutes}}<p class="eta"><b>{{.}}</b> {{$text.MinuteUnit}}</p>{{end}}
  </div>
  {{with .Progress}}<div class="progress">{{range .}}<span{{if .}} class="reached"{{end}}></span>{{end}}</div>{{end}}
  {{if .IsSignalLost}}<p class="banner">{{$text.SignalLost}}</p>{{end}}

  <section class="card row">
    <img src="../share-assets/{{.Vehicle.Type}}.svg" alt="" width="72" height="39">
    <div class="grow">
      <h2>{{$text.Captain}} <bdi>{{.CaptainFirstName}}</bdi></h2>
      <p class="secondary"><bdi>{{.Vehicle.Colour}} {{.Vehicle.Make}} {{.Vehicle.Model}}</bdi></p>
    </div>
    <bdi class="plate" dir="ltr" title="{{$text.Plate}}">{{.Vehicle.Plate}}</bdi>
  </section>

  <section class="card">
    {{- if .Position}}
    <div class="row position">
      <div class="grow">
        <h2>{{or .PositionName $text.LastPosition}}</h2>
        <p class="secondary">
          {{- if not (or .EndedAt .IsSignalLost)}}<span class="live">{{$text.Live}}</span> {{end}}{{.PositionAge -}}
        </p>
      </div>
      <a class="maps" href="geo:0,0?q={{printf "%.5f" .Position.Lat}},{{printf "%.5f" .Position.Lng}}">{{$text.OpenInMaps}}</a>
    </div>
    {{- end}}
    <dl>
      <div class="row pickup"><dt>{{$text.Pickup}}</dt><dd><bdi>{{.PickupArea}}</bdi></dd></div>
      <div class="row dropoff"><dt>{{$text.Dropoff}}</dt><dd><bdi>{{.DropoffArea}}</bdi></dd></div>
    </dl>
  </section>
  {{- end}}
  {{template "calls" .}}
  <p class="secondary centered">{{.Text.Footnote}}</p>
</div>
{{end}}

{{- define "invalid"}}
<div id="invalid" class="sheet">
  <div class="notice centered">
    <svg viewBox="-12 -12 48 48" width="72" height="72" aria-hidden="true">
      <circle cx="12" cy="12" r="24" />
      <path d="M9 17H7A5 5 0 0 1 7 7M15 7h2a5 5 0 0 1 4 8M8 12h4M2 2l20 20" />
    </svg>
    <h1>{{.Text.InvalidTitle}}</h1>
    <p class="secondary">{{.Text.InvalidMessage}}</p>
  </div>
  {{template "calls" .}}
</div>
{{end}}

{{- define "calls"}}
<div class="row calls">
  <a class="button" href="tel:{{.HelplinePhone}}">{{.Text.CallHelpline}}</a>
  <a class="button urgent" href="tel:15">{{.Text.CallPolice}}</a>
</div>
{{end}}

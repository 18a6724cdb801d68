{{define "map" -}}
{{$trip := .Trip}}{{with .Trip.Map -}}
<svg class="map" viewBox="0 0 390 390" role="img" aria-label="{{$.Text.MapLabel}}">
  <pattern id="grid" width="26" height="26" patternUnits="userSpaceOnUse">
    <path class="grid" d="M0 13h26M13 0v26" />
  </pattern>
  <rect width="390" height="390" fill="url(#grid)" />
  <path class="leg" d="{{.OtherLeg}}" />
  {{with .NextLeg}}<path class="leg next" d="{{.}}" />{{end}}
  {{range .Areas -}}
  <rect class="area" x="{{.Box.Min.X}}" y="{{.Box.Min.Y}}" width="{{.Box.Dx}}" height="{{.Box.Dy}}" rx="9" />
  <text class="area-name" x="{{.Center.X}}" y="{{.Center.Y}}">{{.Text}}</text>
  {{end -}}
  <g class="pickup" transform="translate({{.Pickup.X}} {{.Pickup.Y}})">
    <circle class="halo" r="19" />
    <circle class="pin" r="8" />
  </g>
  <g class="dropoff" transform="translate({{.Dropoff.X}} {{.Dropoff.Y}})">
    <circle class="halo" r="19" />
    <rect class="pin" x="-8" y="-8" width="16" height="16" rx="5" />
  </g>
  {{range .Stops -}}
  <rect class="stop" x="{{.Box.Min.X}}" y="{{.Box.Min.Y}}" width="{{.Box.Dx}}" height="{{.Box.Dy}}" rx="14" />
  <text class="stop-name" x="{{.Center.X}}" y="{{.Center.Y}}">{{.Text}}</text>
  {{end -}}
  {{with .Captain -}}
  <g class="vehicle {{$trip.Vehicle.Type}}{{if $trip.IsSignalLost}} stale{{end}}"
    transform="translate({{.X}} {{.Y}}) rotate({{printf "%.0f" $trip.Position.Heading}})">
    <rect class="pin" x="-10" y="-18" width="20" height="36" rx="8" />
    <path class="glass" d="M-6.5-8q6.5-3.5 13 0L5-2.5H-5ZM-5 8H5l1 4q-6 2.5-12 0Z" />
  </g>
  {{end -}}
</svg>
{{- end}}
{{- end}}

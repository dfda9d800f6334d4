{{define "content"}}
  <main data-network-error="{{.Translate "link_network_error"}}">
    <h1>{{.Translate "link_title"}}</h1>
    <p class="recipient">{{.EmployeeName}}</p>
    <p class="secondary">{{.Translate "link_delivered_on" .FormatDeliveryDate}} · {{.Delivery.RecordedBy.Name}}</p>
    <ul aria-label="{{.Translate "link_items"}}">
      {{range .Delivery.Lines}}
      <li>
        <span class="quantity">{{.Quantity}} ×</span>
        <div>
          <strong>{{.ItemName}}</strong>
          <p class="secondary">
            {{with .Size}}<span>{{$.Translate "link_size" .}}</span>{{end}}
            {{with .CertificateNo}}<span>{{$.Translate "link_certificate" .}}</span>{{end}}
          </p>
        </div>
      </li>
      {{end}}
    </ul>
    <form id="signature-form" novalidate data-blank-error="{{.Translate "link_signature_required"}}">
      <p class="secondary acknowledgement">{{.Delivery.Acknowledgement.Text}}</p>
      <noscript><p class="error">{{.Translate "link_script_required"}}</p></noscript>
      <fieldset>
        <div class="pad">
          <canvas width="900" height="540" role="img" aria-label="{{.Translate "link_signature"}}" data-testid="signature-pad"></canvas>
          <p id="signature-placeholder">{{.Translate "link_signature_placeholder"}}</p>
          <button id="clear-signature" type="button" hidden>{{.Translate "link_clear"}}</button>
        </div>
        <p class="error" role="alert"></p>
        <button type="submit">{{template "icon" "check"}}{{.Translate "link_confirm"}}</button>
        <button id="open-dispute" type="button">{{.Translate "link_report_problem"}}</button>
      </fieldset>
    </form>
    <form id="dispute-form" novalidate hidden data-blank-error="{{.Translate "link_note_required"}}">
      <fieldset>
        <label for="note">{{.Translate "link_note"}}</label>
        <p id="note-hint" class="secondary">{{.Translate "link_note_hint"}}</p>
        <textarea id="note" rows="4" maxlength="{{.MaxNoteLength}}" aria-describedby="note-hint" placeholder="{{.Translate "link_note_placeholder"}}"></textarea>
        <p class="error" role="alert"></p>
        <button type="submit">{{.Translate "link_send_report"}}</button>
        <button id="close-dispute" type="button">{{.Translate "link_back_to_signature"}}</button>
      </fieldset>
    </form>
  </main>
  <script type="module">{{.Script}}</script>
{{end}}

{{define "content"}}
  <main>
    {{with .Verdict}}
    <div class="verdict">
      <div class="badge {{.Tone}}">{{template "icon" .Icon}}</div>
      <h1>{{.Title}}</h1>
      <p class="secondary">{{.Message}}</p>
    </div>
    {{end}}
    <dl>
      <div><dt class="secondary">{{.Translate "verify_company"}}</dt><dd><strong>{{.Record.CompanyName}}</strong></dd></div>
      <div>
        <dt class="secondary">{{.Translate "verify_issued"}}</dt>
        <dd><strong>{{.IssuedAt.Format (.Translate "pdf_time_layout")}}</strong> <span class="secondary">{{.IssuedAt.Location}}</span></dd>
      </div>
      <div><dt class="secondary">{{.Translate "verify_file_hash"}}</dt><dd><code>{{.Record.FileHash}}</code></dd></div>
      <div><dt class="secondary">{{.Translate "verify_head" (print .Record.HeadSequence)}}</dt><dd><code>{{.Record.HeadHash}}</code></dd></div>
    </dl>
    <h2>{{.Translate "verify_proves_title"}}</h2>
    <p class="secondary">{{.Translate "verify_proves_message"}}</p>
    <h2>{{.Translate "verify_limits_title"}}</h2>
    <p class="secondary">{{.Translate "verify_limits_message"}}</p>
  </main>
{{end}}

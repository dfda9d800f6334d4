<!doctype html>
<html lang="{{.Locale}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{.Subject}}</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #f6f8fb; color: #101828; font: 16px/24px Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
    <table role="presentation" align="center" width="100%" cellspacing="0" cellpadding="0" style="max-width: 480px; background: #ffffff; border: 1px solid #e2e8f0; border-radius: 16px">
      <tr>
        <td style="padding: 20px 28px; background: #0e3f66; border-bottom: 4px solid #ffc233; border-radius: 15px 15px 0 0; color: #ffffff; font-size: 20px; font-weight: 700">Gearproof</td>
      </tr>
      <tr>
        <td style="padding: 28px; word-break: break-word">
          <h1 style="margin: 0 0 12px; font-size: 22px; line-height: 28px">{{.Subject}}</h1>
          <p style="margin: 0 0 20px">{{.Body}}</p>
          {{if .Code}}
          <p style="margin: 0 0 20px; padding: 18px; background: #e7f2fb; border-radius: 12px; color: #0e3f66; font-size: 32px; font-weight: 700; line-height: 40px; letter-spacing: 8px; text-align: center">{{.Code}}</p>
          {{end}} {{range .Sections}}
          <h2 style="margin: 0; padding: 16px 0 0; border-top: 1px solid #e2e8f0; color: #0e3f66; font-size: 18px">{{.Title}}</h2>
          <table role="presentation" width="100%" cellspacing="0" cellpadding="0" style="margin: 0 0 20px">
            {{range .Lists}}
            <tr>
              <td style="padding: 14px 8px 0 0; font-weight: 700">{{.Title}}</td>
              <td align="right" valign="top" style="padding: 14px 0 0; white-space: nowrap">
                <b style="padding: 3px 10px; border-radius: 12px; font-size: 14px; {{if .IsUrgent}}background: #fde6e3; color: #b42318{{else}}background: #e7f2fb; color: #0e3f66{{end}}">{{.Count}}</b>
              </td>
            </tr>
            {{range .Rows}}
            <tr>
              <td colspan="2" style="padding: 6px 0 0; font-size: 15px; line-height: 20px">{{.Title}}<br /><span style="color: rgb(85, 96, 112); font-size: 14px">{{.Detail}}</span></td>
            </tr>
            {{end}} {{if .Footer}}
            <tr>
              <td colspan="2" style="padding: 4px 0 0; color: #0e3f66; font-size: 14px">{{.Footer}}</td>
            </tr>
            {{end}} {{end}}
          </table>
          {{end}}
          <p style="margin: 0; color: rgb(85, 96, 112); font-size: 14px; line-height: 20px">{{.Footer}}</p>
        </td>
      </tr>
    </table>
  </body>
</html>

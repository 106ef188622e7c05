<!doctype html>
{# Layout tables and inline styles, because many mail clients drop other CSS. #}
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ subject }}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: #151412 !important; }
      .card { background: #201E1B !important; border-color: #37332E !important; color: #F3EFE8 !important; }
      .note { background: #2C2925 !important; }
      .attachment { border-color: #37332E !important; }
      .badge { background: #203630 !important; }
      .accent { color: #8FCDB8 !important; }
      .secondary { color: #A8A195 !important; }
    }
  </style>
</head>
<body class="page" style="margin: 0; background: #F7F4EF;">
  <div style="display: none;">{{ introduction }}</div>
  <table class="page" role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background: #F7F4EF;">
    <tr>
      <td align="center" style="padding: 32px 16px;">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0"
          style="max-width: 560px; table-layout: fixed; overflow-wrap: break-word; text-align: left;
            font: 16px/24px Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;">
          <tr>
            <td class="accent" style="padding: 0 24px 16px; color: #1F5447; font: 500 22px/28px Fraunces, Georgia, serif;">Vanitone</td>
          </tr>
          <tr>
            <td class="card" style="padding: 28px 24px; background: #FFFFFF; border: 1px solid #E2DCD1; border-radius: 18px; color: #1D1B18;">
              {% if project_name %}
              <p class="accent" style="margin: 0 0 4px; color: #1F5447; font-size: 14px; font-weight: 600;">{{ document_label }}</p>
              {% endif %}
              <h1 style="margin: 0 0 16px; font: 500 30px/36px Fraunces, Georgia, serif;">{{ project_name|default:document_label }}</h1>
              <p style="margin: 0 0 12px;">{{ introduction }}</p>
              <p style="margin: 0 0 24px;">{{ next_step }}</p>
              {% if note %}
              <div class="note" style="margin: 0 0 16px; padding: 16px; background: #EFEBE3; border-radius: 12px;">
                <p class="secondary" style="margin: 0 0 4px; color: #6B655B; font-size: 13px; font-weight: 600;">Note from {{ sender_name|default:"the sender" }}</p>
                <p style="margin: 0;">{{ note|linebreaksbr }}</p>
              </div>
              {% endif %}
              <table class="attachment" role="presentation" width="100%" cellpadding="0" cellspacing="0"
                style="table-layout: fixed; border: 1px solid #E2DCD1; border-radius: 12px;">
                <tr>
                  <td width="44" style="padding: 12px;">
                    <div class="badge accent" style="background: #E2EDE7; border-radius: 8px; color: #1F5447; font-size: 12px; font-weight: 700; line-height: 44px; text-align: center;">PDF</div>
                  </td>
                  <td style="padding: 12px 12px 12px 0; font-size: 15px; line-height: 20px;">
                    <strong style="font-weight: 600;">{{ attachment_name }}</strong><br>
                    <span class="secondary" style="color: #6B655B; font-size: 13px;">Attached to this email</span>
                  </td>
                </tr>
              </table>
              <p class="secondary" style="margin: 24px 0 0; color: #6B655B; font-size: 15px; line-height: 22px;">{{ reply_advice }}</p>
            </td>
          </tr>
          <tr>
            <td class="secondary" style="padding: 16px 24px 0; color: #6B655B; font-size: 13px; line-height: 18px;">
              Sent with Vanitone by a user of the app. If you were not expecting this email, you can ignore it.
            </td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>

<!doctype html>
{# Some mail programs drop <style>, so the light theme is inline and only the dark theme is not. #}
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{{ subject }}</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .background { background: #0b1120 !important; }
        .surface { background: #151e31 !important; border-color: #283548 !important; }
        .panel { background: #1e293b !important; }
        .text { color: #f1f5f9 !important; }
        .secondary { color: #9fb0c7 !important; }
        .pending { background: #3b2a0b !important; color: #fcd34d !important; }
        .approved { background: #0b3328 !important; color: #6ee7b7 !important; }
        .rejected { background: #431517 !important; color: #fca5a5 !important; }
        .withdrawn { background: #283548 !important; color: #9fb0c7 !important; }
      }
    </style>
  </head>
  <body class="background" style="margin: 0; background: #f8fafc">
    <table role="presentation" align="center" width="100%" cellspacing="0" style="max-width: 520px; padding: 24px 16px; table-layout: fixed; font: 16px/22px Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif; word-wrap: break-word">
      <tr>
        <td class="text" style="padding: 0 0 16px; color: #0f172a; font-size: 20px; font-weight: 700">
          <img src="{{ logo_url }}" alt="" width="36" height="36" style="margin-right: 4px; vertical-align: middle">
          <span style="vertical-align: middle">Chalkline</span>
        </td>
      </tr>
      <tr>
        <td class="surface secondary" style="padding: 24px 20px; border: 1px solid #e2e8f0; border-radius: 16px; background: #ffffff; color: #526077">
          <h1 class="text" style="margin: 0 0 12px; color: #0f172a; font-size: 22px; line-height: 28px">{% block heading %}{{ subject }}{% endblock %}</h1>
          {% block content %}{% endblock %}
          <a href="{{ action_url }}" style="display: block; margin-top: 20px; padding: 15px 12px; border-radius: 14px; background: #2563eb; color: #ffffff; font-weight: 600; text-align: center; text-decoration: none">{% block action %}Open in Chalkline{% endblock %}</a>
        </td>
      </tr>
      <tr>
        <td class="secondary" style="padding: 16px 4px 0; color: #526077; font-size: 13px; line-height: 18px">{% block footer %}To stop these e-mails, mute the project or change your notifications under Account in Chalkline.{% endblock %}</td>
      </tr>
    </table>
  </body>
</html>

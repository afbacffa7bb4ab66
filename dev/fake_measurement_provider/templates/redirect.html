<h1>$title</h1>
<p>If nothing happens, <a id="redirect" href="$redirect_url">continue to Chalkline</a>.</p>
<script>
  const navigationUrl = document.getElementById('redirect').href;
  // The browser preview shows this page in a cross-origin iframe, whose navigation it cannot observe.
  parent.postMessage({ navigationUrl }, '*');
  location.replace(navigationUrl);
</script>

<h1>Connect to Chalkline</h1>
<p>Sign in to let Chalkline list your projects and share their links. It can't change them.</p>
<form class="card" method="post">
  <label for="email">E-mail</label>
  <input id="email" name="email" type="email" value="$email" autocomplete="username" autocapitalize="none" required />
  <label for="password">Password</label>
  <input id="password" name="password" type="password" autocomplete="current-password" required />
  <p class="error" role="alert">$error</p>
  <button name="decision" value="allow">Allow</button>
  <button name="decision" value="deny" class="secondary" formnovalidate>Deny</button>
</form>
<p class="footnote">You can disconnect in Chalkline at any time.</p>

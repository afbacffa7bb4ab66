<h1>$title</h1>
<p>It may have been deleted. Ask the person who shared it for a new link.</p>

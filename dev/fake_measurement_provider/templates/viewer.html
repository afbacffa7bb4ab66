<h1>$title</h1>
<p>Modified $modified_date · View only</p>
<figure class="card floor-plan">$floor_plan</figure>
<h2>Rooms</h2>
<ul class="card">
  $room_rows
  <li class="total"><span class="description">Total area</span><span>$total_area sq ft</span></li>
</ul>
<p class="footnote">Areas are wall to wall, before waste.</p>

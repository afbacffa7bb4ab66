<li>
  <span class="swatch $material_class"></span>
  <span class="description"><b>$name</b><small>$width × $depth · $material</small></span>
  <span>$area sq ft</span>
</li>
